import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { sceneToSvg } from '@/lib/export/scene-to-svg';
import { readModel } from '@/lib/formats/read-model';

import { buildScene } from '../build-scene';

/** A red PNG of 4 × 2 pixels. */
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAACCAIAAADwyuo0AAAAEElEQVQI12P8z4AATEhsBgAZNQED0EYliAAAAABJRU5ErkJggg==';

const MODEL_XML = `<?xml version="1.0" encoding="UTF-8"?>
<archimate:model xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
    xmlns:archimate="http://www.archimatetool.com/archimate" id="model" name="Shop" version="5.0.0">
  <folder id="application" name="Application" type="application">
    <element xsi:type="archimate:ApplicationComponent" id="webshop" name="Webshop"/>
  </folder>
  <folder id="views" name="Views" type="diagrams">
    <element xsi:type="archimate:ArchimateDiagramModel" id="view" name="Overview">
      <child xsi:type="archimate:DiagramObject" id="node" archimateElement="webshop"
          imagePath="images/logo.png" imagePosition="4">
        <feature name="imageSource" value="1"/>
        <bounds x="100" y="200" width="120" height="60"/>
      </child>
    </element>
  </folder>
</archimate:model>`;

it("acceptance check 2: an archive's image is drawn inside its node", async () => {
  const archive = zipSync({
    'model.xml': strToU8(MODEL_XML),
    'images/logo.png': Buffer.from(PNG_BASE64, 'base64'),
  });
  const { model } = await readModel(archive, { language: 'en' });
  const scene = buildScene(model, model.views.get('view'));

  const uri = `data:image/png;base64,${PNG_BASE64}`;
  expect(scene.itemsById.get('node').primitives).toContainEqual({
    kind: 'image',
    uri,
    bounds: { x: 158, y: 229, width: 4, height: 2 },
  });
  expect(sceneToSvg(scene)).toContain(uri);
});
