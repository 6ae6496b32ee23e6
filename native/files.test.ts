import { documentPicker } from '../test/doubles/documentPicker';
import files from './files';

const DOCUMENT = { uri: 'content://downloads/7', name: 'ours.pol', size: 12, type: 'application/octet-stream' };

const rejectPick = (code) => documentPicker.pick.mockRejectedValue(Object.assign(new Error(code), { code }));

test('a picked file is read from its content URI', async () => {
    documentPicker.pick.mockResolvedValue([DOCUMENT]);
    jest.spyOn(global, 'fetch').mockImplementation(async (uri) => new Response(`text of ${uri}`));
    const file = await files.pickFile();
    expect(await file.readText()).toBe('text of content://downloads/7');
});

test('cancelling gives no file', async () => {
    rejectPick('OPERATION_CANCELED');
    expect(await files.pickFile()).toBeNull();
});

test('a phone without a file picker rejects', async () => {
    rejectPick('UNABLE_TO_OPEN_FILE_TYPE');
    await expect(files.pickFile()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});
