import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { NoticeProps } from '@/components/Notice';
import { t } from '@/localisation';
import type { Diagnosis } from '@/sources/diagnosis';
import type { Settings } from '@/store/settings/types';

/** The notice for `diagnosis`. Where a change of settings is the remedy, its action applies that. */
export default function describeDiagnosis(
    diagnosis: Diagnosis,
    applySettings: (changes: Partial<Settings>) => void,
): NoticeProps {
    const offerRemedy = (title: string, changes: Partial<Settings>): NoticeProps['actions'] => (
        [{ title, onPress: () => applySettings(changes) }]
    );

    switch (diagnosis.kind) {
        case 'noData':
            return { icon: WifiOff, message: t('diagnosis-noData', { port: diagnosis.port }) };
        case 'tcp':
            return { icon: WifiOff, message: t(`diagnosis-${diagnosis.state}`, { ...diagnosis }) };
        case 'traffic':
            return { icon: TriangleAlert, message: t(`diagnosis-${diagnosis.cause}`) };
        case 'port': {
            const port = diagnosis.suggestedPort;
            return {
                icon: TriangleAlert,
                tone: 'red',
                message: t(`port-${diagnosis.fault}`, { ...diagnosis }),
                actions: offerRemedy(t('use-port', { port }), { listenPort: port }),
            };
        }
        case 'otherBoat': {
            const { boatNumber } = diagnosis;
            return {
                icon: TriangleAlert,
                message: t('diagnosis-otherBoat', { boatNumber }),
                actions: offerRemedy(t('show-boat', { boatNumber }), { boatNumber }),
            };
        }
        case 'otherFormat': {
            const { sourceType } = diagnosis;
            const source = t(`source-${sourceType}-short`);
            return {
                icon: TriangleAlert,
                message: t(`looks-like-${sourceType}`),
                actions: offerRemedy(t('switch-source', { source }), { sourceType, transport: 'udp' }),
            };
        }
    }
}
