import { createI18n } from './i18n';

describe('plurals', () => {
  it.each([
    [1, '1 skan'],
    [2, '2 skany'],
    [5, '5 skanów'],
    [12, '12 skanów'],
    [22, '22 skany'],
    [101, '101 skanów'],
  ])('write %d in Polish as "%s"', async (count, expected) => {
    const { t } = await createI18n('pl');

    expect(t('saved.scanCount', { count })).toBe(expected);
  });

  it('use the singular for 0 in French', async () => {
    const { t } = await createI18n('fr');

    expect(t('saved.scanCount', { count: 0 })).toBe('0 scan');
  });
});

describe('interpolation', () => {
  it('does not escape a value', async () => {
    const { t } = await createI18n('en');

    expect(t('bookmark.add', { title: 'TV 55" <OLED> & stand' })).toBe(
      'Bookmark TV 55" <OLED> & stand',
    );
  });
});
