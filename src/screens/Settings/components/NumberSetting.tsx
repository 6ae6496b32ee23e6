import type { ReactElement } from 'react';
import Field from '@/components/Field';
import { numberRule } from '@/components/Field/rules';
import type { Limits } from '@/store/schema';
import useSettings from '../useSettings';

interface Props {
    name: 'listenPort' | 'boatNumber' | 'tcpPort' | 'targetPort' | 'ackTimeoutMs';
    label: string;
    limits: Limits;
}

/** The field of a whole-number setting. It is read-only under data lock. */
export default function NumberSetting({ name, label, limits }: Props): ReactElement {
    const [settings, changeSettings] = useSettings();
    return (
        <Field
            label={label}
            value={settings[name]}
            rule={numberRule(limits)}
            readOnly={settings.dataLock}
            onCommit={(value) => changeSettings({ [name]: value })}
        />
    );
}
