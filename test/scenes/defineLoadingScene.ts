/** A scene of the screen at `path` while the first pull is unanswered. */
export function defineLoadingScene(name, path) {
  return {
    name,
    async open({page, openApp}) {
      await page.route('**/sync/pull*', () => {});
      await openApp(path);
      await page.getByRole('progressbar').waitFor();
    },
  };
}
