import type { ReactElement } from 'react';
import { getChannel } from '@/channels/catalogue';
import Field from '@/components/Field';
import { textRule } from '@/components/Field/rules';
import { useFeatureGuard, useHasFeature } from '@/components/guards';
import { List } from '@/components/ListRow';
import Segmented from '@/components/Segmented';
import SwitchRow from '@/components/SwitchRow';
import { hideToast } from '@/components/Toasts';
import { t } from '@/localisation';
import { PHASES } from '@/race/PhaseTracker';
import { useAppDispatch, useAppSelector } from '@/store';
import type { Feature } from '@/store/entitlement/features';
import { changePage } from '@/store/pages';
import { COLUMN_CHOICES, ROW_CHOICES } from '@/store/pages/options';
import { selectGraphedChannels } from '@/store/pages/selectors';
import { ORIENTATIONS, type Page, PAGE_TYPES, type PageOptions } from '@/store/pages/types';
import { getPageName } from '../../pageWords';
import AngleFormatField from '../AngleFormatField';
import GraphFields from '../GraphFields';
import SeriesList from './SeriesList';

interface Props {
    page: Page;
    onAddChannel(): void;
}

const OPTION_FEATURES = {
    type: 'graphs', cols: 'gridSizes', rows: 'gridSizes', orientation: 'graphs', phase: 'followRace',
} satisfies Partial<Record<keyof PageOptions, Feature>>;

export default function PageForm({ page, onAddChannel }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const requireFeature = useFeatureGuard();
    const hasPages = useHasFeature('pages');
    const graphsWindAngle = useAppSelector((state) => (
        selectGraphedChannels(state, page.id).some((id) => getChannel(id).kind === 'windAngle')
    ));

    const handleChange = (changes: Partial<PageOptions>): void => {
        // New columns can renumber the slots, and an earlier Undo would overwrite another tile.
        if (changes.cols) hideToast();
        dispatch(changePage({ id: page.id, changes }));
    };
    const handleRearranges = (rearranges: boolean): void => {
        requireFeature('tileLayout', () => handleChange({ rearranges }));
    };

    const renderChoices = <Key extends keyof typeof OPTION_FEATURES>(
        key: Key,
        choices: readonly Page[Key][],
        describe?: (choice: Page[Key]) => string,
    ): ReactElement => (
        <Segmented
            label={t(`page-${key}`)}
            choices={choices}
            value={page[key]}
            describe={describe}
            isLocked={!hasPages}
            onChange={(value) => {
                const feature = value === 'start' ? 'start' : OPTION_FEATURES[key];
                requireFeature(feature, () => handleChange({ [key]: value }));
            }}
        />
    );

    return (
        <>
            <Field
                label={t('name')}
                value={getPageName(page)}
                rule={textRule({ isRequired: true })}
                onCommit={(name) => handleChange({ name })}
            />
            {renderChoices('type', PAGE_TYPES, (type) => t(`type-${type}`))}
            {page.type === 'grid' && (
                <>
                    {renderChoices('cols', COLUMN_CHOICES)}
                    {renderChoices('rows', ROW_CHOICES)}
                    <List>
                        <SwitchRow
                            title={t('page-rearranges')}
                            detail={t('page-rearranges-detail')}
                            value={page.rearranges}
                            isLocked={!hasPages}
                            onChange={handleRearranges}
                        />
                    </List>
                </>
            )}
            {page.type === 'graph' && (
                <>
                    <SeriesList pageId={page.id} onAdd={onAddChannel} />
                    {renderChoices('orientation', ORIENTATIONS, (choice) => t(`orientation-${choice}`))}
                    <GraphFields options={page} onChange={handleChange} />
                    {graphsWindAngle && <AngleFormatField sided={page.sided} onChange={handleChange} />}
                </>
            )}
            {hasPages && renderChoices('phase', [null, ...PHASES], (phase) => t(`phase-${phase ?? 'none'}`))}
        </>
    );
}
