import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createUserFileDirectory } from './fileCache';

export async function shareFile({ name, mimeType, content }) {
  const file = new File(createUserFileDirectory(), name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
