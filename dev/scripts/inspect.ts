// Prints the counts of a model file and the geometry of its views as JSON.
// Usage: npm run -s inspect -- FILE [--svg DIRECTORY]
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { buildScene } from '@/lib/diagram/build-scene';
import type { Scene } from '@/lib/diagram/scene';
import { sceneToSvg } from '@/lib/export/scene-to-svg';
import { MAX_FILE_BYTES, ModelReadError } from '@/lib/formats/read-error';
import { readModel } from '@/lib/formats/read-model';
import { countBrokenReferences } from '@/lib/model/lookup';
import { en } from '@/locales/en';

async function inspectFile(path: string, svgDirectory: string | undefined): Promise<object> {
  if (statSync(path).size > MAX_FILE_BYTES) throw new ModelReadError('tooLarge');
  const { model, format } = await readModel(readFileSync(path), { language: 'en' });
  const views = [...model.views.values()].map((view) => {
    const scene = buildScene(model, view);
    if (svgDirectory) writeSvg(scene, svgDirectory);
    return {
      id: view.id,
      name: view.name,
      nodes: scene.nodes.map(({ id, bounds, label }) => ({ id, ...bounds, label })),
      connections: scene.connections.map(({ id, points, label }) => ({
        id,
        points: points.map(({ x, y }) => [x, y]),
        label,
      })),
    };
  });
  return {
    format,
    elementCount: model.elements.size,
    relationshipCount: model.relationships.size,
    viewCount: model.views.size,
    brokenRefCount: countBrokenReferences(model),
    views,
  };
}

function writeSvg(scene: Scene, directory: string): void {
  // A view ID is text from the file, so its path separators are escaped.
  const fileName = `${scene.viewId.replace(/[/\\%]/g, encodeURIComponent)}.svg`;
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, fileName), sceneToSvg(scene));
}

function getErrorMessage(error: unknown): string {
  if (!(error instanceof ModelReadError)) return String(error);
  return en.readErrors[error.reason].replace('%{line}', String(error.line));
}

const { values, positionals } = parseArgs({ allowPositionals: true, options: { svg: { type: 'string' } } });
if (positionals.length !== 1) {
  console.error('Usage: npm run -s inspect -- FILE [--svg DIRECTORY]');
  process.exit(2);
}
inspectFile(positionals[0], values.svg).then(
  (report) => console.log(JSON.stringify(report)),
  (error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  },
);
