export type SampleFile = {name: string; url: string};

function listFiles(urlsByPath: Record<string, string>): SampleFile[] {
  return Object.entries(urlsByPath).map(([path, url]) => ({name: path.replace(/.*\//, ''), url}));
}

export const SAMPLE_IMAGES = listFiles(
  import.meta.glob<string>('../test/fixtures/images/*.{png,jpg}', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
);

export const SAMPLE_EXPORTS = listFiles(
  import.meta.glob<string>(['../test/fixtures/exports/*', '!**/*.md'], {
    eager: true,
    query: '?url',
    import: 'default',
  }),
);

export async function loadSampleFile({name, url}: SampleFile): Promise<File> {
  const response = await fetch(url);
  return new File([await response.blob()], name);
}
