import type { BillerCategory } from '@shared/bills';
import type { DirectoryEntry } from '@/providers/billers';

type NameAndCategory = [name: string, category: BillerCategory];

const NATIONWIDE_BILLERS: NameAndCategory[] = [
  ['City Power & Light', 'power'],
  ['Brightline Solar', 'power'],
  ['Hearthstone Natural Gas', 'gas'],
  ['Clearbrook Water Works', 'water'],
  ['Skylark Wireless', 'phone'],
  ['T&R Mobile', 'phone'],
  ['Fernwave Fiber', 'internet'],
  ["O'Malley Mutual Insurance", 'insurance'],
  ['Solo Shield Health Plan', 'insurance'],
  ['Común Coworking', 'rent'],
  ['Meridale Business Card', 'credit'],
  ['Graduate Loan Servicing Co.', 'credit'],
  ['Federal Tax Office, Estimated Tax', 'tax'],
  ['Federal Tax Office, Balance Due', 'tax'],
  ['Parcelwise Shipping', 'services'],
];

const STATE_NAMES = `Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut,
  Delaware, District of Columbia, Florida, Georgia, Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas,
  Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota, Mississippi, Missouri,
  Montana, Nebraska, Nevada, New Hampshire, New Jersey, New Mexico, New York, North Carolina,
  North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, South Carolina, South Dakota,
  Tennessee, Texas, Utah, Vermont, Virginia, Washington, West Virginia, Wisconsin, Wyoming`.split(
  /,\s+/,
);

const TOWN_PREFIXES = `Alder Amber Aspen Birch Bramble Cedar Copper Elm Falcon Granite Harbor Hazel
  Heron Juniper Kestrel Larch Maple Otter Pine Quarry Raven Sage Thistle Willow Wren`.split(/\s+/);

const TOWN_SUFFIXES = 'Bend Bluff Creek Falls Grove Hollow Point Ridge Springs Valley'.split(' ');

const LOCAL_SERVICES: NameAndCategory[] = [
  ['Electric Cooperative', 'power'],
  ['Power & Light', 'power'],
  ['Energy', 'power'],
  ['Gas Company', 'gas'],
  ['Propane', 'gas'],
  ['Water District', 'water'],
  ['Water & Sewer', 'water'],
  ['Telephone', 'phone'],
  ['Wireless', 'phone'],
  ['Broadband', 'internet'],
  ['Cable & Internet', 'internet'],
  ['Mutual Insurance', 'insurance'],
  ['Health Plan', 'insurance'],
  ['Auto & Casualty', 'insurance'],
  ['Property Management', 'rent'],
  ['Self Storage', 'rent'],
  ['Card Services', 'credit'],
  ['Auto Finance', 'credit'],
  ['County Tax Collector', 'tax'],
  ['Waste & Recycling', 'services'],
  ['Office Supply', 'services'],
];

function buildEntry([name, category]: NameAndCategory, region: string | null): DirectoryEntry {
  return { billerRef: name.toLowerCase().replace(/\W+/g, '-'), name, category, region };
}

/** Builds 5,316 fictional billers: nationwide ones, a tax office for each state, and 21 a town. */
export function buildBillerDirectory(): DirectoryEntry[] {
  const townNames = TOWN_PREFIXES.flatMap((prefix) =>
    TOWN_SUFFIXES.map((suffix) => `${prefix} ${suffix}`),
  );
  return [
    ...NATIONWIDE_BILLERS.map((biller) => buildEntry(biller, null)),
    ...STATE_NAMES.map((state) => buildEntry([`${state} Tax Office, Estimated Tax`, 'tax'], state)),
    ...townNames.flatMap((townName, townIndex) => {
      const state = STATE_NAMES[townIndex % STATE_NAMES.length] ?? null;
      return LOCAL_SERVICES.map(([service, category]) =>
        buildEntry([`${townName} ${service}`, category], state),
      );
    }),
  ];
}
