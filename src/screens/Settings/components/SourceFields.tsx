import type { ReactElement } from 'react';
import Field from '@/components/Field';
import { endpointRule, numberRule } from '@/components/Field/rules';
import { Columns, Fill, Wide } from '@/components/Layout';
import { t } from '@/localisation';
import { BOAT_NUMBER_LIMITS, PORT_LIMITS } from '@/store/settings/types';
import useSettings from '../useSettings';

export function UdpFields(): ReactElement {
    const [{ sourceType, listenPort, boatNumber, dataLock }, change] = useSettings();
    return (
        <Columns>
            <Wide>
                <Field
                    label={t('listen-port')}
                    value={listenPort}
                    rule={numberRule(PORT_LIMITS)}
                    readOnly={dataLock}
                    onCommit={(port) => change({ listenPort: port })}
                />
            </Wide>
            {sourceType === 'navigation' && (
                <Fill>
                    <Field
                        label={t('boat-number')}
                        value={boatNumber}
                        rule={numberRule(BOAT_NUMBER_LIMITS)}
                        readOnly={dataLock}
                        onCommit={(value) => change({ boatNumber: value })}
                    />
                </Fill>
            )}
        </Columns>
    );
}

export function TcpFields(): ReactElement {
    const [{ tcpAddress, tcpPort, dataLock }, change] = useSettings();
    return (
        <Columns>
            <Wide>
                <Field
                    label={t('tcp-address')}
                    placeholder={t('not-set')}
                    value={tcpAddress}
                    rule={endpointRule}
                    readOnly={dataLock}
                    onCommit={({ address, port = tcpPort }) => {
                        change({ tcpAddress: address, tcpPort: port });
                    }}
                />
            </Wide>
            <Fill>
                <Field
                    label={t('tcp-port')}
                    value={tcpPort}
                    rule={numberRule(PORT_LIMITS)}
                    readOnly={dataLock}
                    onCommit={(port) => change({ tcpPort: port })}
                />
            </Fill>
        </Columns>
    );
}
