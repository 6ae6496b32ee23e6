import styled from 'styled-components/native';
import { Content } from '@/components/Screen';

/** A row of buttons that stays below the scrolling content. */
const Footer = styled(Content)`
    flex-direction: row;
    gap: 8px;
    padding-bottom: 8px;
`;

export default Footer;
