import type { ReactElement } from 'react';
import Segmented from '@/components/Segmented';
import { Label } from '@/components/Typography';
import { joinWords, t } from '@/localisation';
import type { BoatPlan } from '@/store/sharing/boat';
import roundTo from '@/utility/roundTo';
import Fact from './Fact';

interface Props {
    plan: BoatPlan;
    replacesOwn: boolean;
    onChange(replacesOwn: boolean): void;
}

/** The polar and boat settings in a shared layout, and whether they replace the user's own. */
export default function BoatImport({ plan, replacesOwn, onChange }: Props): ReactElement {
    const { importedPolar, typedTargets, settings } = plan.changes;
    const replacedNames = plan.replacedParts.map((part) => t(`boat-part-${part}`));

    return (
        <>
            <Label>{t('import-boat')}</Label>
            {importedPolar && <Fact label={t('polar')} value={importedPolar.name} />}
            {typedTargets && (
                <Fact
                    label={t('polar-typed')}
                    value={t('knots', { value: joinWords(typedTargets.map(({ tws }) => String(tws))) })}
                />
            )}
            {settings && (
                <>
                    <Fact label={t('boat-length', { unit: 'm' })} value={roundTo(settings.lengthMetres, 2)} />
                    <Fact label={t('bow-offset', { unit: 'm' })} value={roundTo(settings.bowOffsetMetres, 2)} />
                    <Fact label={t('leeway-coefficient')} value={settings.leewayCoefficient} />
                    <Fact label={t('speed-source')} value={t(`speed-source-${settings.speedSource}`)} />
                </>
            )}
            {replacedNames.length > 0 && (
                <Segmented
                    label={t('import-boat-choice', { parts: joinWords(replacedNames) })}
                    choices={[false, true]}
                    value={replacesOwn}
                    describe={(choice) => t(choice ? 'import-use-theirs' : 'import-keep-mine')}
                    onChange={onChange}
                />
            )}
        </>
    );
}
