import type { ReactElement } from 'react';
import Button from '@/components/Button';
import Field from '@/components/Field';
import { addressRule, numberRule } from '@/components/Field/rules';
import { Columns, Fill, Wide } from '@/components/Layout';
import { List } from '@/components/ListRow';
import SwitchRow from '@/components/SwitchRow';
import { Title } from '@/components/Typography';
import { t } from '@/localisation';
import { ACK_TIMEOUT_LIMITS, PORT_LIMITS } from '@/store/settings/types';
import useSenderAsTarget from '../../Commands/useSenderAsTarget';
import useSettings from '../useSettings';

/** Where commands go, and how they are acknowledged. */
export default function CommandTarget(): ReactElement {
    const [{ targetIp, targetPort, ackEnabled, ackTimeoutMs, dataLock }, change] = useSettings();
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
                    <Field
                        label={t('target-port')}
                        value={targetPort}
                        rule={numberRule(PORT_LIMITS)}
                        readOnly={dataLock}
                        onCommit={(port) => change({ targetPort: port })}
                    />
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
                <Field
                    label={t('ack-timeout')}
                    value={ackTimeoutMs}
                    rule={numberRule(ACK_TIMEOUT_LIMITS)}
                    readOnly={dataLock}
                    onCommit={(timeout) => change({ ackTimeoutMs: timeout })}
                />
            )}
        </>
    );
}
