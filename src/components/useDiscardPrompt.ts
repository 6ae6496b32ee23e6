import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from '@/localisation';
import { usePrompt } from './Prompt';

/** Asks before the screen closes with unsaved input. Returns the same guard for other actions. */
export default function useDiscardPrompt(hasUnsavedInput: boolean): (action: () => void) => void {
    const navigation = useNavigation();
    const prompt = usePrompt();

    const confirmDiscard = (action: () => void): void => {
        if (!hasUnsavedInput) {
            action();
            return;
        }
        prompt({
            title: t('discard-title'),
            message: t('discard-message'),
            action: t('discard'),
            isDestructive: true,
            onConfirm: action,
        });
    };

    usePreventRemove(hasUnsavedInput, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));
    return confirmDiscard;
}
