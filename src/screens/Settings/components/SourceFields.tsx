import type { ReactElement } from 'react';
import Field from '@/components/Field';
import { endpointRule } from '@/components/Field/rules';
import { Columns, Fill, Wide } from '@/components/Layout';
import { t } from '@/localisation';
import { BOAT_NUMBER_LIMITS, PORT_LIMITS } from '@/store/settings/types';
import useSettings from '../useSettings';
import NumberSetting from './NumberSetting';

export function UdpFields(): ReactElement {
    const [{ sourceType }] = useSettings();
    return (
        <Columns>
            <Wide>
                <NumberSetting name="listenPort" label={t('listen-port')} limits={PORT_LIMITS} />
            </Wide>
            {sourceType === 'navigation' && (
                <Fill>
                    <NumberSetting name="boatNumber" label={t('boat-number')} limits={BOAT_NUMBER_LIMITS} />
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
                <NumberSetting name="tcpPort" label={t('tcp-port')} limits={PORT_LIMITS} />
            </Fill>
        </Columns>
    );
}
