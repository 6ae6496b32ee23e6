import { createContext, type PropsWithChildren, type ReactElement, useContext, useState } from 'react';
import { t } from '@/localisation';
import { RowButton } from './Button';
import Dialog from './Dialog';
import { Fill, Row } from './Layout';
import { Prose } from './Typography';

interface Question {
    title: string;
    message: string;
    action: string;
    isDestructive?: boolean;
    onConfirm(): void;
}

const PromptContext = createContext<(question: Question) => void>(() => {});

/** Asks before doing something. */
export function usePrompt(): (question: Question) => void {
    return useContext(PromptContext);
}

export function PromptProvider({ children }: PropsWithChildren): ReactElement {
    const [question, setQuestion] = useState<Question | null>(null);
    const handleClose = (): void => setQuestion(null);

    const handleConfirm = (): void => {
        handleClose();
        question?.onConfirm();
    };

    // With view flattening, toggling `aria-hidden` would reparent the native screen stack.
    return (
        <PromptContext value={setQuestion}>
            <Fill collapsable={false} aria-hidden={question !== null}>{children}</Fill>
            {question && (
                <Dialog title={question.title} onClose={handleClose}>
                    <Prose>{question.message}</Prose>
                    <Row>
                        <RowButton isMultiTouch title={t('cancel')} onPress={handleClose} />
                        <RowButton
                            isMultiTouch
                            title={question.action}
                            variant="filled"
                            tone={question.isDestructive ? 'red' : 'accent'}
                            onPress={handleConfirm}
                        />
                    </Row>
                </Dialog>
            )}
        </PromptContext>
    );
}
