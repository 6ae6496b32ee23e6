import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import Notice from '@/components/Notice';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { changeSettings } from '@/store/settings';

/** Stands at the top of a screen that data lock makes read-only. */
export default function LockNotice(): ReactElement | null {
    const dispatch = useAppDispatch();
    const dataLock = useAppSelector((state) => state.settings.dataLock);
    const unlock = { title: t('unlock'), onPress: () => dispatch(changeSettings({ dataLock: false })) };
    return dataLock ? <Notice icon={Lock} message={t('data-lock-hint')} actions={[unlock]} /> : null;
}
