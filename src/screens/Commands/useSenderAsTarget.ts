import { useState } from 'react';
import { showToast } from '@/components/Toasts';
import useObservable from '@/hooks/useObservable';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import useSettings from '../Settings/useSettings';

interface SenderAsTarget {
    /** The address that Expedition's data comes from. */
    address: string | null;
    isProbing: boolean;
    setTarget(): Promise<void>;
}

/** Makes the data's sender the command target, on the port at which it answers. */
export default function useSenderAsTarget(): SenderAsTarget {
    const { instruments, commander } = useRuntime();
    const [{ listenPort, demo }, changeSettings] = useSettings();
    const address = useObservable(instruments.link.senderAddress);
    const [isProbing, setProbing] = useState(false);

    const findPort = async (host: string): Promise<number | null> => {
        // With "Tx on port + 1" ticked, Expedition listens on the port below the one it sends to.
        for (const port of [listenPort, listenPort - 1]) {
            if (port > 0 && await commander.probe({ address: host, port })) return port;
        }
        return null;
    };

    const setTarget = async (): Promise<void> => {
        if (address === null || isProbing) return;
        setProbing(true);
        const port = await findPort(address);
        setProbing(false);

        if (port !== null) showToast('success', t('target-found', { address, port }), 'top');
        else if (demo) showToast('info', t('target-demo', { address }), 'top');
        else showToast('error', t('target-silent', { address }), 'top');
        changeSettings({ targetIp: address, ...(port !== null && { targetPort: port }) });
    };

    return { address, isProbing, setTarget };
}
