import styled from 'styled-components/native';

/** One area of the Start page. The page's background shows between panels as hairlines. */
const Panel = styled.View<{ $weight: number; $isAlert?: boolean }>`
    flex: ${({ $weight }) => $weight} 1 0px;
    overflow: hidden;
    background-color: ${({ theme, $isAlert }) => ($isAlert ? theme.alert : theme.ground)};
`;

export default Panel;
