import {layOut} from './yoga';
import type {Scene} from './yoga';

process.on('message', async (scene: Scene) =>
  process.send?.(await layOut(scene)),
);
