import { type ReactElement, useState } from 'react';
import Button from '@/components/Button';
import { ScrollScreen } from '@/components/Screen';
import { Caption } from '@/components/Typography';
import useDiscardPrompt from '@/components/useDiscardPrompt';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { saveTypedTarget } from '@/store/boat';
import { selectTypedTargets } from '@/store/boat/selectors';
import Section from '../../components/Section';
import TargetFields from './components/TargetFields';
import TypedTargetRow from './components/TypedTargetRow';
import { formatTargetForm, parseTargetForm, type TargetTexts } from './targetForm';

interface Form {
    texts: TargetTexts;
    isEdited: boolean;
    showsErrors: boolean;
}

const EMPTY_FORM: Form = { texts: {}, isEdited: false, showsErrors: false };

export default function Targets(): ReactElement {
    const dispatch = useAppDispatch();
    const rows = useAppSelector(selectTypedTargets);
    const [form, setForm] = useState(EMPTY_FORM);
    const confirmDiscard = useDiscardPrompt(form.isEdited);
    const result = parseTargetForm(form.texts);

    const handleSave = (): void => {
        if ('errors' in result) {
            setForm({ ...form, showsErrors: true });
            return;
        }
        dispatch(saveTypedTarget(result.row));
        setForm(EMPTY_FORM);
    };

    return (
        <ScrollScreen title={t('targets')} keyboardShouldPersistTaps="handled">
            <Caption>{t('targets-intro')}</Caption>
            <TargetFields
                texts={form.texts}
                errors={form.showsErrors && 'errors' in result ? result.errors : {}}
                onChange={(texts) => setForm({ ...form, texts, isEdited: true })}
            />
            <Button variant="filled" title={t('target-save')} onPress={handleSave} />
            {rows.length > 0 && (
                <Section title={t('polar-typed')}>
                    {rows.map((row) => (
                        <TypedTargetRow
                            key={row.tws}
                            row={row}
                            onEdit={() => confirmDiscard(() => setForm({ ...EMPTY_FORM, texts: formatTargetForm(row) }))}
                        />
                    ))}
                </Section>
            )}
        </ScrollScreen>
    );
}
