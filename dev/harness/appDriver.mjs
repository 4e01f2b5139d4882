import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { readJsonFile } from './jsonFile.mjs';
import { REPOSITORY_DIRECTORY } from './settings.mjs';

function createTranslator(language) {
  const directory = path.join(REPOSITORY_DIRECTORY, 'src/locales', language);
  const entries = readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .map((name) => [path.basename(name, '.json'), readJsonFile(path.join(directory, name))]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    initAsync: false,
    resources: { [language]: { translation: Object.fromEntries(entries) } },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Operates the browser preview as a user does. `t` gives the app's text in `language`. */
export class AppDriver {
  constructor(page, url, language) {
    this.page = page;
    this.url = url;
    this.t = createTranslator(language);
  }
}
