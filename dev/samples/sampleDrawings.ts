import { Asset } from 'expo-asset';

export interface SampleDrawing {
  uri: string;
  title: string;
  note: string;
  favorite: boolean;
}

function defineSample(asset: number, title: string, note = '', favorite = false): SampleDrawing {
  return { uri: Asset.fromModule(asset).uri, title, note, favorite };
}

/** Crayon-style pictures generated for this project. No child drew them. */
export const SAMPLE_DRAWINGS = [
  defineSample(
    require('./drawings/house.jpg'),
    'Our house',
    'The door is blue because blue is the fastest color.',
    true,
  ),
  defineSample(require('./drawings/rocket.jpg'), 'To the moon', 'We will be back before dinner.'),
  defineSample(
    require('./drawings/family.jpg'),
    'All of us',
    'I made me the middle-sized one.',
    true,
  ),
  defineSample(require('./drawings/butterfly.jpg'), 'Butterfly'),
  defineSample(
    require('./drawings/dinosaur.jpg'),
    'Spotty',
    'He only eats flowers, but not this one because it is his friend.',
  ),
  defineSample(require('./drawings/monster.jpg'), 'Three eyes', 'One is a spare.'),
  defineSample(require('./drawings/whale.jpg'), 'Big splash'),
  defineSample(
    require('./drawings/cat.jpg'),
    'Biscuit in the garden',
    'He is waiting for a bird, but only to say hello to it.',
    true,
  ),
  defineSample(require('./drawings/rainbow.jpg'), 'After the rain'),
  defineSample(require('./drawings/snowman.jpg'), 'Mr. Cold', 'He is not allowed in the house.'),
  defineSample(require('./drawings/fire-truck.jpg'), 'Nee-naw'),
  defineSample(require('./drawings/flowers.jpg'), 'For Grandma', 'These ones don’t need water.'),
];
