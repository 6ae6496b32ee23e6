import { type ReactElement, useState } from 'react';
import Button from '@/components/Button';
import Field from '@/components/Field';
import { addressRule, numberRule } from '@/components/Field/rules';
import { Columns, Fill, Wide } from '@/components/Layout';
import { List } from '@/components/ListRow';
import SwitchRow from '@/components/SwitchRow';
import { showToast } from '@/components/Toasts';
import { Title } from '@/components/Typography';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import { ACK_TIMEOUT_LIMITS, PORT_LIMITS } from '@/store/settings/types';
import useSettings from '../useSettings';

/** Where commands go, and how they are acknowledged. */
export default function CommandTarget(): ReactElement {
    const { instruments, commander } = useRuntime();
    const [{ listenPort, targetIp, targetPort, ackEnabled, ackTimeoutMs, dataLock }, change] = useSettings();
    const sender = useObservable(instruments.link.senderAddress);
    const [isProbing, setProbing] = useState(false);

    // With "Tx on port + 1" ticked, Expedition listens on the port below the one it sends to.
    const handleUseSender = async (address: string): Promise<void> => {
        setProbing(true);
        const answers = async (port: number): Promise<number> => (port > 0 && await commander.probe({ address, port }) ? port : 0);
        const port = await answers(listenPort) || await answers(listenPort - 1);
        showToast(port ? 'success' : 'error', t(port ? 'target-found' : 'target-silent', { address, port }));
        change({ targetIp: address, ...(port > 0 && { targetPort: port }) });
        setProbing(false);
    };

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
                    onPress={() => handleUseSender(sender)}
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
