import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { indexFileFor } from './indexes/indexFile.js';
import { expiringFields } from './indexes/listedQueries.js';
import { listedShapes } from './indexes/shapes.js';

const target = new URL('../firestore.indexes.json', import.meta.url);
const contents = indexFileFor(listedShapes(), expiringFields);
const style = { ...(await resolveConfig(target)), parser: 'json' };

await writeFile(target, await format(JSON.stringify(contents), style));
console.log(`firestore.indexes.json has ${contents.indexes.length} composite indexes.`);
