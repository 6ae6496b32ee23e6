import type { ReactElement } from 'react';
import Button from '@/components/Button';
import ListRow, { List } from '@/components/ListRow';
import { t } from '@/localisation';
import {
    draftFromTemplate, RACING_SET, TEMPLATE_NAMES, type TemplateName,
} from '@/store/pages/templates';
import PageThumbnail from '../PageThumbnail';

interface Props {
    onPick(templates: readonly TemplateName[]): void;
}

export default function Templates({ onPick }: Props): ReactElement {
    return (
        <>
            <Button
                variant="filled"
                title={t('racing-set-add', { count: RACING_SET.length })}
                onPress={() => onPick(RACING_SET)}
            />
            <List>
                {TEMPLATE_NAMES.map((name) => (
                    <ListRow
                        key={name}
                        image={<PageThumbnail page={draftFromTemplate(name, '')} />}
                        title={t(`template-${name}`)}
                        detail={t(`template-${name}-detail`)}
                        onPress={() => onPick([name])}
                    />
                ))}
            </List>
        </>
    );
}
