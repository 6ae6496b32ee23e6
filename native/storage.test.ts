import { disk } from '../test/doubles/asyncStorage';
import storage from './storage';

it('writes, reads and removes in the app\'s own database', async () => {
    await storage.setItem('pages', '[]');
    expect([...disk.rows.keys()]).toEqual(['luffline/pages']);
    expect(await storage.getItem('pages')).toBe('[]');
    await storage.removeItem('pages');
    expect(await storage.getItem('pages')).toBeNull();
});

it('rejects when the disk fails, so that a failed read is not taken for a first launch', async () => {
    disk.broken = true;
    await expect(storage.getItem('pages')).rejects.toThrow('disk I/O error');
    await expect(storage.setItem('pages', '[]')).rejects.toThrow('disk I/O error');
});
