import { partition } from 'es-toolkit';

interface HelpRegion {
  code: string;
  name: string;
  lines: { title: string; number: string; isEmergency?: boolean }[];
}

/** Kept on the phone, so that they are there without a connection. */
const HELP_REGIONS: HelpRegion[] = [
  {
    code: 'IN',
    name: 'India',
    lines: [
      { title: 'Tele-MANAS mental health line', number: '14416' },
      { title: 'Emergency', number: '112', isEmergency: true },
    ],
  },
  {
    code: 'US',
    name: 'United States',
    lines: [
      { title: 'Suicide and Crisis Lifeline', number: '988' },
      { title: 'Emergency', number: '911', isEmergency: true },
    ],
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    lines: [
      { title: 'Samaritans', number: '116 123' },
      { title: 'Emergency', number: '999', isEmergency: true },
    ],
  },
];

/** The region with the ISO code `regionCode` comes first. */
export function listHelpRegions(regionCode: string | null | undefined): HelpRegion[] {
  return partition(HELP_REGIONS, (region) => region.code === regionCode).flat();
}
