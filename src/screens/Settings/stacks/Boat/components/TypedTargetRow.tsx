import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import type { TargetRow } from '@/calculations/polar/types';
import Button from '@/components/Button';
import { Fill, Row } from '@/components/Layout';
import ListRow from '@/components/ListRow';
import useUndo from '@/components/useUndo';
import { t } from '@/localisation';
import { useAppDispatch } from '@/store';
import { removeTypedTarget, saveTypedTarget } from '@/store/boat';
import { describeTarget } from '../describePolar';

export default function TypedTargetRow({ row, onEdit }: { row: TargetRow; onEdit(): void }): ReactElement {
    const dispatch = useAppDispatch();
    const offerUndo = useUndo();
    const name = t('knots', { value: row.tws });
    const detail = t('target-summary', {
        upwind: describeTarget(row.upwind),
        downwind: describeTarget(row.downwind),
    });

    const handleRemove = (): void => {
        dispatch(removeTypedTarget(row.tws));
        offerUndo(t('target-removed', { name }), saveTypedTarget(row));
    };

    return (
        <Row $gap={0}>
            <Fill><ListRow title={name} detail={detail} onPress={onEdit} /></Fill>
            <Button variant="plain" icon={Trash2} aria-label={t('remove', { name })} onPress={handleRemove} />
        </Row>
    );
}
