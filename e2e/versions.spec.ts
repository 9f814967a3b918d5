import { getNoteField } from './support/editor';
import { expect, test } from './support/test';
import { getVersionsRow, replaceBackedUpStory } from './support/versions';

test('an earlier story replaces the text that was just typed', async ({ app }) => {
  await app.loadSketchbook({ drawings: [{ note: 'The door is blue.' }] });
  await replaceBackedUpStory(app, 'x');
  await getNoteField(app).fill('xy');

  await getVersionsRow(app).tap();
  await app.getButton('Bring back').tap();

  await expect(getNoteField(app)).toHaveValue('The door is blue.');
});
