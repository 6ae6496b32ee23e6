import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useEffect, useState } from 'react';
import Button from '@/components/Button';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import soundAlarm from '@/runtime/soundAlarm';

const PULSE_COUNT = 4;

export default function SoundTest(): ReactElement {
    const { services, instruments } = useRuntime();
    const [isTesting, setTesting] = useState(false);

    useEffect(() => {
        if (!isTesting) return undefined;
        let pulseIndex = 0;
        return instruments.ticks.subscribe(() => {
            if (pulseIndex === PULSE_COUNT) setTesting(false);
            else soundAlarm(services, pulseIndex++);
        });
    }, [isTesting, services, instruments]);

    return <Button icon={Volume2} title={t('sound-test')} disabled={isTesting} onPress={() => setTesting(true)} />;
}
