import { useAppSelector } from '@/store';
import { selectChannel } from '@/store/channels/selectors';

/** The labels of the first `maxCount` channels, with an ellipsis if there are more. */
export default function useChannelSummary(channelIds: readonly number[], maxCount: number): string {
    return useAppSelector((state) => {
        const labels = channelIds.slice(0, maxCount).map((id) => selectChannel(state, id).label);
        if (channelIds.length > maxCount) labels.push('…');
        return labels.join(', ');
    });
}
