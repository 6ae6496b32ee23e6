import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { showToast } from '@/components/Toasts';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { dismissStorageFault } from '@/store/persistence/faults';
import Banner from './Banner';

/** Tells of saved data that could not be read or written, one kind of fault at a time. */
export default function StorageBanner(): ReactElement | null {
    const dispatch = useAppDispatch();
    const problems = useAppSelector((state) => state.storageProblems);
    const fault = problems.at(-1)?.fault;
    const parts = problems.filter((problem) => problem.fault === fault).map(({ part }) => t(`saved-${part}`)).join(', ');

    // A save fails while the sailor is on some other screen, so that is also said there and then.
    useEffect(() => {
        if (fault === 'unsaved') showToast('error', t('storage-unsaved', { parts }));
    }, [fault, parts]);

    if (!fault) return null;
    return (
        <Banner
            icon={TriangleAlert}
            tone="red"
            message={t(`storage-${fault}`, { parts })}
            actions={[{ title: t('dismiss'), onPress: () => dispatch(dismissStorageFault(fault)) }]}
        />
    );
}
