import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { color } from '@/components/Colors';
import Notice, { type NoticeProps } from '@/components/Notice';

const Strip = styled.View`
    border-bottom-width: 1px;
    border-color: ${color('hairline')};
    background-color: ${color('control')};
`;

/** A notice from edge to edge, above the page. */
export default function Banner(props: NoticeProps): ReactElement {
    return <Strip><Notice {...props} /></Strip>;
}
