import { Buffer } from 'buffer';
import { deflate, Inflate } from 'pako';
import * as v from 'valibot';
import { MAX_CHANNELS } from '@/channels/catalogue';
import { BoatSchema } from '../boat/types';
import { KnownChannelSchema } from '../channels';
import { Version1TilesSchema } from '../pages/migrations';
import { PageDraftSchema } from '../pages/types';

export const MAX_SHARED_LENGTH = 256 * 1024;

/** Allows the largest polar that can be imported, and the most pages. */
const MAX_JSON_LENGTH = 1024 * 1024;

const VERSION = 3;

// Hex has no letter case, and none of the marks that chat apps read as bold or italic. Zlib's checksum finds damage.
const WHOLE_FRAME = /LUFFLINE\.(\d{1,4})\.([0-9A-F]+)\.END/g;

/** Includes the first byte of the zlib header, so that ordinary words do not match. */
const FRAME_START = /LUFFLINE\.\d{1,4}\.78/;

/** Limits the decompression that one paste can cause. */
const MAX_FRAME_COUNT = 16;

/** Spaces, line breaks, quoting marks, and the hyphens and invisible characters that get added to long words. */
const PADDING = /[\s>\u00ad\u200b-\u200f\u2060-]/g;

const SharedLayoutSchema = v.object({
    pages: v.pipe(v.array(PageDraftSchema), v.nonEmpty()),
    channels: v.pipe(v.array(v.pick(KnownChannelSchema, ['id', 'name', 'sentName', 'unit'])), v.maxLength(MAX_CHANNELS)),
    boat: v.optional(BoatSchema),
});

const Version1LayoutSchema = v.pipe(
    v.looseObject({ pages: v.array(v.looseObject({ tiles: v.optional(Version1TilesSchema) })) }),
    v.transform((layout): unknown => layout),
    SharedLayoutSchema,
);

export type SharedLayout = v.InferOutput<typeof SharedLayoutSchema>;
export type SharedChannel = SharedLayout['channels'][number];
export type ImportFault = 'missing' | 'damaged' | 'newer' | 'oversized';

export function encodeLayout(layout: SharedLayout): string {
    const packed = deflate(Buffer.from(JSON.stringify(layout)));
    return `LUFFLINE.${VERSION}.${Buffer.from(packed).toString('hex').toUpperCase()}.END`;
}

/** The text inside, which is empty if it is damaged, or null if it would swell past the limit. */
function unpack(hex: string): string | null {
    const chunks: Buffer[] = [];
    const inflater = new Inflate();
    let length = 0;
    inflater.onData = (chunk) => {
        length += chunk.length;
        if (length > MAX_JSON_LENGTH) throw new RangeError('Too long');
        chunks.push(Buffer.from(chunk));
    };
    try {
        inflater.push(Buffer.from(hex, 'hex'), true);
    } catch {
        return null;
    }
    return inflater.err || !inflater.ended ? '' : Buffer.concat(chunks).toString();
}

function decodeFrame(version: number, hex: string): SharedLayout | ImportFault {
    if (version > VERSION) return 'newer';
    const json = unpack(hex);
    if (json === null) return 'oversized';
    const schema = version === 1 ? Version1LayoutSchema : SharedLayoutSchema;
    const layout = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
    return layout.success ? layout.output : 'damaged';
}

/** The last whole layout in pasted text, which in a chat is the newest. */
export function decodeLayout(text: string): SharedLayout | ImportFault {
    if (text.length > MAX_SHARED_LENGTH) return 'oversized';
    const compactText = text.replace(PADDING, '').toUpperCase();
    const results = [...compactText.matchAll(WHOLE_FRAME)]
        .slice(-MAX_FRAME_COUNT)
        .reverse()
        .map(([, version, hex]) => decodeFrame(Number(version), hex));

    if (results.length === 0) return FRAME_START.test(compactText) ? 'damaged' : 'missing';
    return results.find((result) => typeof result !== 'string') ?? results[0];
}
