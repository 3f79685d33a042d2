describe('i18n', () => {
  beforeEach(() => jest.resetModules());

  it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
    const descriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules') ?? {};
    Reflect.deleteProperty(Intl, 'PluralRules');

    const { i18n } = jest.requireActual<typeof import('.')>('.');
    const texts = [1, 2].map((count) => i18n.t('shareCount', { count, shares: count }));
    Object.defineProperty(Intl, 'PluralRules', descriptor);

    expect(texts).toEqual(['1 share', '2 shares']);
  });

  it.each(['AT&T <b>', '$t(appName)', '{{shares}}', '$& $1'])('interpolates %p as plain text', (label) => {
    const { i18n } = jest.requireActual<typeof import('.')>('.');

    expect(i18n.t('charts.since', { date: label })).toBe(`Since ${label}`);
  });
});
