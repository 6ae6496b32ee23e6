import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Compass from 'lucide-react-native/icons/compass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sailboat from 'lucide-react-native/icons/sailboat';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import ListRow, { List } from '@/components/ListRow';
import { t } from '@/localisation';
import { TEMPLATE_NAMES, type TemplateName } from '@/store/pages/templates';

const ICONS: Record<TemplateName, LucideIcon> = {
    blank: LayoutGrid, start: Timer, helm: ShipWheel, trimmer: Sailboat, tactician: Wind, navigator: Compass, wind: ChartLine,
};

export default function Templates({ onPick }: { onPick(template: TemplateName): void }): ReactElement {
    return (
        <List>
            {TEMPLATE_NAMES.map((name) => (
                <ListRow
                    key={name}
                    icon={ICONS[name]}
                    title={t(`template-${name}`)}
                    detail={t(`template-${name}-detail`)}
                    onPress={() => onPick(name)}
                />
            ))}
        </List>
    );
}
