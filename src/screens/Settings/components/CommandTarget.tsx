import type { ReactElement } from 'react';
import Button from '@/components/Button';
import Field from '@/components/Field';
import { addressRule } from '@/components/Field/rules';
import { Columns, Fill, Wide } from '@/components/Layout';
import { List } from '@/components/ListRow';
import SwitchRow from '@/components/SwitchRow';
import { Title } from '@/components/Typography';
import { t } from '@/localisation';
import { ACK_TIMEOUT_LIMITS, PORT_LIMITS } from '@/store/settings/types';
import useSenderAsTarget from '../../Commands/useSenderAsTarget';
import useSettings from '../useSettings';
import NumberSetting from './NumberSetting';

/** Where commands go, and how they are acknowledged. */
export default function CommandTarget(): ReactElement {
    const [{ targetIp, ackEnabled, dataLock }, change] = useSettings();
    const { address: sender, isProbing, setTarget } = useSenderAsTarget();

    return (
        <>
            <Title>{t('commands')}</Title>
            <Columns>
                <Wide>
                    <Field
                        label={t('target-ip')}
                        placeholder={t('not-set')}
                        value={targetIp}
                        rule={addressRule}
                        readOnly={dataLock}
                        onCommit={(address) => change({ targetIp: address })}
                    />
                </Wide>
                <Fill>
                    <NumberSetting name="targetPort" label={t('target-port')} limits={PORT_LIMITS} />
                </Fill>
            </Columns>
            {sender !== null && (
                <Button
                    title={t(isProbing ? 'target-probing' : 'use-sender', { address: sender })}
                    disabled={isProbing || dataLock}
                    onPress={setTarget}
                />
            )}
            <List>
                <SwitchRow title={t('ack')} detail={t('ack-detail')} value={ackEnabled} onChange={(isOn) => change({ ackEnabled: isOn })} />
            </List>
            {ackEnabled && (
                <NumberSetting name="ackTimeoutMs" label={t('ack-timeout')} limits={ACK_TIMEOUT_LIMITS} />
            )}
        </>
    );
}
