import type { LinkProblem, LinkStatus } from '@/live/types';
import { getErrorCount } from '@/utility/errors';
import ObservableValue from '@/utility/ObservableValue';
import sameFields from '@/utility/sameFields';
import type Receiver from './Receiver';
import type { BoatChoice } from './types';

export interface Receivers {
    network: Receiver;
    /** The receiver whose readings are shown. It is `network`, except during Demo. */
    displayed: Receiver;
}

const INITIAL_STATUS: LinkStatus = {
    health: 'lost', onWifi: true, packetsPerSecond: 0, droppedCount: 0, exceptionCount: 0,
};

/** While the network is not displayed, its only problem is that it has data to display. */
function findProblem({ network, displayed }: Receivers, now: number): LinkProblem | null {
    const problem = network.findProblem(now);
    if (displayed === network) return problem;
    if (!problem) return { kind: 'boatHeard', sourceType: network.pipeline.decoder.sourceType };

    const sourceType = problem.kind === 'unusable' ? problem.looksLike : null;
    return sourceType && { kind: 'boatHeard', sourceType };
}

function findBoatChoice({ pipeline }: Receiver, now: number): BoatChoice | null {
    const { boatSelector } = pipeline.processor;
    const { selectedAddress } = boatSelector;
    const [otherAddress] = boatSelector.getOtherBoats(now);
    return selectedAddress && otherAddress ? { selectedAddress, otherAddress } : null;
}

/** The observable state of the connection, for the status bar and the banners. */
export default class Link {
    readonly status = new ObservableValue(INITIAL_STATUS, sameFields);
    readonly problem = new ObservableValue<LinkProblem | null>({ kind: 'noData' }, sameFields);
    readonly boatChoice = new ObservableValue<BoatChoice | null>(null, sameFields);
    /** The address of the selected Expedition sender. */
    readonly senderAddress = new ObservableValue<string | null>(null);
    isWifiConnected = true;

    updateStatus(receivers: Receivers, now: number): void {
        const { network, displayed } = receivers;
        this.status.set({
            ...displayed.monitor.measureStatus(now, this.isWifiConnected),
            droppedCount: network.pipeline.decoder.statistics.droppedCount,
            exceptionCount: getErrorCount(),
        });
        this.problem.set(findProblem(receivers, now));
        this.boatChoice.set(findBoatChoice(displayed, now));
        this.senderAddress.set(network.pipeline.processor.boatSelector.selectedAddress);
    }
}
