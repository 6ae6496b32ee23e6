import type { CommandType } from '@/commands/types';
import { useAppSelector } from '@/store';
import type { CommandRecord } from '@/store/history/types';
import { selectUnresolvedCommand } from '@/store/lastCommands/selectors';
import { selectStartOwner } from '@/store/start/selectors';

/** The waiting or failed command of `type`. Null while the phone keeps the start. */
export default function useUnresolvedCommand(type: CommandType): CommandRecord | null {
    return useAppSelector((state) => (selectStartOwner(state) ? null : selectUnresolvedCommand(state, type)));
}
