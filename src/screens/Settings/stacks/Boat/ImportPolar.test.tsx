import { screen } from '@testing-library/react-native';
import { SUBSCRIBED } from '../../../../../dev/scenes';
import { launch, press } from '../../../../../test/renderApp';

async function pickFile(file) {
    const { files } = await launch(SUBSCRIBED);
    files.pickFile.mockResolvedValue(file);
    await press('Settings', /^Boat/, /^Polar/, 'Import', 'Choose a file');
}

test('a file over 256 KB is refused without being read', async () => {
    const readText = jest.fn(async () => '');
    await pickFile({ name: 'race.mp4', size: 256 * 1024 + 1, readText });
    expect(screen.getByText('This is over 256 KB, which is too large for a polar.')).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
});

test('a failed read is reported', async () => {
    await pickFile({ name: 'boat.pol', size: 900, readText: () => Promise.reject(new Error('EACCES')) });
    expect(screen.getByText(/^The file could not be opened/)).toBeOnTheScreen();
});
