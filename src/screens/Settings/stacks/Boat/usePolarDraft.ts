import { useState } from 'react';
import parsePolar, { MAX_POLAR_BYTES } from '@/calculations/polar/parser';
import PolarError from '@/calculations/polar/parser/PolarError';
import useRuntime from '@/hooks/useRuntime';
import { t } from '@/localisation';
import type { PickedFile } from '@/services';
import { type ImportedPolar, MAX_POLAR_NAME_LENGTH } from '@/store/boat/types';
import { describeError } from './describePolar';

type Draft =
    | { state: 'empty' | 'reading' }
    | { state: 'valid'; polar: ImportedPolar }
    | { state: 'invalid'; message: string };

interface PolarDraft {
    draft: Draft;
    pastedText: string;
    pasteText(text: string): void;
    pickFile(): Promise<void>;
}

function parseDraft(name: string, text: string): Draft {
    try {
        return { state: 'valid', polar: { name: name.slice(0, MAX_POLAR_NAME_LENGTH), curves: parsePolar(text) } };
    } catch (error) {
        if (error instanceof PolarError) return { state: 'invalid', message: describeError(error) };
        throw error;
    }
}

async function readDraft(file: PickedFile): Promise<Draft> {
    if (file.size > MAX_POLAR_BYTES) return { state: 'invalid', message: t('polar-error-tooLarge') };
    return parseDraft(file.name || t('polar'), await file.readText());
}

/** A polar that has been picked or pasted, and not yet stored. */
export default function usePolarDraft(): PolarDraft {
    const { files } = useRuntime().services;
    const [draft, setDraft] = useState<Draft>({ state: 'empty' });
    const [pastedText, setPastedText] = useState('');

    const pasteText = (text: string): void => {
        setPastedText(text.length > MAX_POLAR_BYTES ? '' : text);
        setDraft(text.trim() === '' ? { state: 'empty' } : parseDraft(t('polar-pasted'), text));
    };

    const pickFile = async (): Promise<void> => {
        try {
            const file = await files.pickFile();
            if (!file) return;
            setPastedText('');
            setDraft({ state: 'reading' });
            setDraft(await readDraft(file));
        } catch {
            setDraft({ state: 'invalid', message: t('polar-unreadable') });
        }
    };

    return { draft, pastedText, pasteText, pickFile };
}
