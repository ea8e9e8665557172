/** `asset` names the files media/<asset>.mp4 and media/<asset>.jpg. */
export const demoVideos = [
  {
    asset: 'handwashing',
    durationSec: 30,
    category: 'Food safety',
    title: 'Handwashing in five steps',
    description:
      'Wash before every shift, after raw food, after clearing a table and after any break. Gloves do not replace it.',
  },
  {
    asset: 'storage',
    durationSec: 36,
    category: 'Food safety',
    title: 'What goes where in the fridge',
    description:
      'The shelf order that keeps raw and ready-to-eat food apart, and the habits that keep stock fresh.',
  },
  {
    asset: 'allergens',
    durationSec: 36,
    category: 'Food safety',
    title: 'Taking an order with an allergy',
    description: 'From the first question at the table to the plate in front of the guest.',
  },
  {
    asset: 'knife',
    durationSec: 30,
    category: 'Kitchen',
    title: 'Knife basics: grip and claw',
    description: 'Watch this before your first prep shift, then practise with a senior cook.',
  },
  {
    asset: 'greeting',
    durationSec: 24,
    category: 'Service',
    title: 'Welcoming guests at the door',
    description: 'The first ten seconds set the mood for the whole meal.',
  },
  {
    asset: 'table',
    durationSec: 30,
    category: 'Service',
    title: 'Resetting a table in two minutes',
    description: 'One trip out and one trip back, in the same order every time.',
  },
];

/** `author` is the local part of an address, and `photos` name files in media/. */
export const demoPosts = [
  {
    author: 'grace',
    hasStoreTag: true,
    ageHours: 2,
    photos: ['steak-resting', 'steak-probe', 'knife'],
    title: 'Resting steak during the rush',
    body: 'Friday’s send-backs were nearly all steaks that were cut too soon. This routine fixed it for us.\n\n1. Take the steak off 3 °C early. It keeps cooking on the rack.\n2. Rest it for half as long as it was on the grill.\n3. Call “resting” to the pass, so that the sides are fired at that moment.\n\nGive it 20 seconds back on the grill before plating. The guest gets it hot, and the juice stays off the plate.',
  },
  {
    author: 'priya',
    hasStoreTag: false,
    ageHours: 26,
    photos: [],
    title: 'Answering allergy questions',
    body: 'Never answer from memory, even for a dish that you have served a hundred times. Suppliers change their recipes.\n\nSay: “Let me check that for you.” Then read the allergen chart at the pass and confirm it with the cook on duty.\n\nIf we cannot be sure, say so and suggest a dish that we can be sure of.',
  },
  {
    author: 'daniel',
    hasStoreTag: true,
    ageHours: 70,
    photos: ['dashi'],
    title: '一番だしの引き方 (First dashi)',
    body: '昆布は水に30分ひたしてから弱火にかけ、沸騰する直前に取り出します。かつお節を入れたら火を止め、2分待ってから静かにこしてください。\n\nAiko’s method: soak the kombu for 30 minutes and take it out just before the boil. Add the bonito, turn off the heat, wait two minutes and strain without squeezing.',
  },
  {
    author: 'sam',
    hasStoreTag: true,
    ageHours: 120,
    photos: ['labels', 'storage'],
    title: 'Labels that anyone can read',
    body: 'Every container gets four things: what it is, the day it was made, its use-by day and your initials.\n\nPut the label on the side, not on the lid, because lids get swapped. New stock goes behind the old.',
  },
  {
    author: 'sam',
    hasStoreTag: true,
    ageHours: 220,
    photos: [],
    title: 'When a guest has waited too long',
    body: 'Go to the table before they have to call you. Apologise once, give a real time, and come back when you said you would.\n\nAfter 20 minutes, anyone may offer a drink on the house. Tell the manager afterwards.',
  },
  {
    author: 'daniel',
    hasStoreTag: true,
    ageHours: 390,
    photos: ['latte'],
    title: 'Silky milk, every time',
    body: 'Start with cold milk and a cold jug. Add air for the first three seconds only, then sink the wand and let the milk spin until it reaches 60 °C.\n\nWipe and purge the wand straight away. Never steam the same milk twice.',
  },
  {
    author: 'alex',
    hasStoreTag: false,
    ageHours: 900,
    photos: ['greeting'],
    title: 'Your first week at Harbor Table',
    body: 'Welcome! Watch the three food safety videos before your first shift. Your manager will pair you with a senior for the first week.\n\nAsk anything, as often as you need. Everyone here started where you are.',
  },
];
