/** Other instruments' names for a channel, by its standard label. The first match ranks first. */
const ALIASES: Partial<Record<string, readonly string[]>> = {
    'BSP': ['stw', 'speed through water', 'speed through the water', 'water speed'],
    'HDG': ['heading', 'compass'],
    'Heel': ['roll'],
    'Trim': ['pitch'],
    'Lat': ['position'],
    'Lon': ['position'],
    'Set': ['tide', 'current'],
    'Drift': ['tide', 'current'],
    'Mark Range': ['dtw', 'dtm'],
    'Mark Brg': ['btw', 'btm'],
    'Mark Time': ['ttg', 'ttw', 'time to go'],
    'Time to Gun': ['ttg', 'tts', 'time to start', 'timer'],
    'Time to Burn': ['ttb', 'ttk', 'time to kill'],
    'Time to Line': ['ttl'],
    'Dist to Line': ['dtl', 'distance to line'],
    'Below Line': ['signed dtl'],
};

export default ALIASES;
