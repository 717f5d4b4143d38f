import type { UpdateHouseInfoRequest } from '../../src/schemas/houseInfo.js';

export const SOLBAKKEN_HOUSE_INFO: UpdateHouseInfoRequest = {
  version: 1,
  address: 'Solbakkvegen 12, 3580 Geilo',
  sizeSqm: 84,
  rooms: 5,
  bedrooms: 3,
  heating: 'Wood',
  amenities: ['Wi-Fi', 'Sauna', 'Boat', 'Parking'],
  description: 'Timber cabin from 1968, ten minutes on foot from the lake. Sleeps eight.',
  checkInNotes: [
    'The key is in the box behind the woodshed, code 1968.',
    '- Switch on the main fuse in the hallway',
    '- Open the stopcock under the kitchen sink',
    '- Turn on the water heater once the taps run',
    '- Open the damper before you light the stove',
  ].join('\n'),
  checkOutNotes: [
    'Please leave by 12:00 if someone arrives the same day.',
    '- Empty the fridge and leave its door open',
    '- Turn off the water heater and close the stopcock',
    '- Fill the firewood basket',
    '- Take the rubbish to the bins by the main road',
    '- Lock up and put the key back in the box',
  ].join('\n'),
  houseRules: [
    'Bring your own sheets and towels.',
    'Dogs are welcome, but not in the beds.',
    'Everyone wears a life jacket in the boat.',
  ].join('\n'),
  emergencyContacts: [
    { label: 'Kari, neighbour', phone: '+47 68 05 01 12', note: 'Has a spare key' },
    { label: 'Plumber', phone: '+47 68 05 01 34', note: 'Answers at weekends too' },
    { label: 'Snow clearing', phone: '+47 68 05 01 56' },
  ],
};

export const FJELLRO_HOUSE_INFO: UpdateHouseInfoRequest = {
  version: 1,
  address: 'Fjellrovegen 4, 2420 Trysil',
  bedrooms: 2,
  heating: 'Electric',
  amenities: ['Parking'],
  description: 'A small ski cabin right by the cross-country trails.',
};
