export interface Citation {
  /** The short form that articles refer to. */
  label: string;
  authors: string;
  title: string;
  publication: string;
  doi: string;
  finding: string;
  limit?: string;
}

export const CITATIONS = {
  leys2013: {
    label: 'Leys et al. 2013',
    authors: 'Leys C, Ley C, Klein O, Bernard P, Licata L',
    title:
      'Detecting outliers: Do not use standard deviation around the mean, use absolute deviation around the median',
    publication: 'Journal of Experimental Social Psychology, 49(4), 764–766',
    doi: '10.1016/j.jesp.2013.03.013',
    finding:
      'Outliers distort means and standard deviations. Spread measured around the median resists them better.',
    limit: 'It is about statistics in general, not heart data.',
  },
  buchheit2014: {
    label: 'Buchheit 2014',
    authors: 'Buchheit M',
    title: 'Monitoring training status with HR measures: do all roads lead to Rome?',
    publication: 'Frontiers in Physiology, 5, 73',
    doi: '10.3389/fphys.2014.00073',
    finding:
      'Frequent heart measurements can help follow training status if measurement error and context are weighed, but they miss parts of fatigue and wellness.',
    limit: 'The review concerns athletes.',
  },
  taskForce1996: {
    label: 'Task Force 1996',
    authors:
      'Task Force of the European Society of Cardiology and the North American Society of Pacing and Electrophysiology',
    title:
      'Heart rate variability: standards of measurement, physiological interpretation, and clinical use',
    publication: 'Circulation, 93(5), 1043–1065',
    doi: '10.1161/01.CIR.93.5.1043',
    finding: 'Defines the standard HRV measures, and cautions against reading too much into them.',
  },
  shaffer2017: {
    label: 'Shaffer and Ginsberg 2017',
    authors: 'Shaffer F, Ginsberg JP',
    title: 'An overview of heart rate variability metrics and norms',
    publication: 'Frontiers in Public Health, 5, 258',
    doi: '10.3389/fpubh.2017.00258',
    finding:
      'Age, sex and the length of a recording all affect HRV, so norms for one recording length don’t apply to another.',
  },
  nunan2010: {
    label: 'Nunan et al. 2010',
    authors: 'Nunan D, Sandercock GRH, Brodie DA',
    title:
      'A quantitative systematic review of normal values for short-term heart rate variability in healthy adults',
    publication: 'Pacing and Clinical Electrophysiology, 33(11), 1407–1417',
    doi: '10.1111/j.1540-8159.2010.02841.x',
    finding:
      'Among 44 studies of 21,438 healthy adults, several found that short-term HRV differs widely between people.',
    limit: 'The widest differences were in other HRV measures than the one Dawnline reads.',
  },
  plews2013: {
    label: 'Plews et al. 2013',
    authors: 'Plews DJ, Laursen PB, Stanley J, Kilding AE, Buchheit M',
    title:
      'Training adaptation and heart rate variability in elite endurance athletes: opening the door to effective monitoring',
    publication: 'Sports Medicine, 43(9), 773–781',
    doi: '10.1007/s40279-013-0071-8',
    finding:
      'Poor adaptation to training has come with rising as well as falling HRV. The authors suggest averaging readings.',
    limit: 'An opinion review of elite athletes. It doesn’t show that higher HRV is always better.',
  },
  altini2021: {
    label: 'Altini and Plews 2021',
    authors: 'Altini M, Plews D',
    title:
      'What is behind changes in resting heart rate and heart rate variability? A large-scale analysis of longitudinal measurements acquired in free-living',
    publication: 'Sensors, 21(23), 7932',
    doi: '10.3390/s21237932',
    finding:
      'In 9 million measurements from 28,175 people, training shifted HRV by 4.6% and resting heart rate by 1.3%.',
    limit: 'Its readings are described as morning ones from a phone app, with another HRV measure.',
  },
  quer2020: {
    label: 'Quer et al. 2020',
    authors: 'Quer G, Gouda P, Galarnyk M, Topol EJ, Steinhubl SR',
    title:
      'Inter- and intraindividual variability in daily resting heart rate and its associations with age, sex, sleep, BMI, and time of year: Retrospective, longitudinal cohort study of 92,457 adults',
    publication: 'PLOS ONE, 15(2), e0227709',
    doi: '10.1371/journal.pone.0227709',
    finding:
      'Resting heart rate from wrist trackers averaged 65 bpm, and ran from 40 to 109 from one adult to another.',
  },
  watson2015: {
    label: 'Watson et al. 2015',
    authors: 'Watson NF, Badr MS, Belenky G, Bliwise DL, Buxton OM, Buysse D, et al',
    title:
      'Recommended amount of sleep for a healthy adult: a joint consensus statement of the American Academy of Sleep Medicine and Sleep Research Society',
    publication: 'Journal of Clinical Sleep Medicine, 11(6), 591–592',
    doi: '10.5664/jcsm.4758',
    finding: 'A panel of experts recommends that adults regularly sleep seven hours or more.',
    limit: 'Dawnline’s default of eight hours doesn’t come from it.',
  },
  vanDongen2003: {
    label: 'Van Dongen et al. 2003',
    authors: 'Van Dongen HPA, Maislin G, Mullington JM, Dinges DF',
    title:
      'The cumulative cost of additional wakefulness: dose-response effects on neurobehavioral functions and sleep physiology from chronic sleep restriction and total sleep deprivation',
    publication: 'Sleep, 26(2), 117–126',
    doi: '10.1093/sleep/26.2.117',
    finding:
      'With four or six hours in bed for 14 nights, mental performance kept falling while people felt little sleepier after the first days.',
    limit: 'It studied two weeks of time in bed, not one extra hour on one night.',
  },
  miller2022: {
    label: 'Miller et al. 2022',
    authors: 'Miller DJ, Sargent C, Roach GD',
    title:
      'A validation of six wearable devices for estimating sleep, heart rate and heart rate variability in healthy adults',
    publication: 'Sensors, 22(16), 6317',
    doi: '10.3390/s22166317',
    finding:
      'For 53 adults over one laboratory night, Apple Watch Series 6 gave the same asleep-or-awake rating as the laboratory 88% of the time.',
    limit: 'Allowing for chance, agreement was far lower (kappa 0.30), so 88% is not its accuracy.',
  },
  oGrady2024: {
    label: 'O’Grady et al. 2024',
    authors: 'O’Grady B, Lambe R, Baldwin M, Acheson T, Doherty C',
    title:
      'The validity of Apple Watch Series 9 and Ultra 2 for serial measurements of heart rate variability and resting heart rate',
    publication: 'Sensors, 24(19), 6220',
    doi: '10.3390/s24196220',
    finding:
      'Against a chest strap in 39 adults, the watch’s average error was about 29% for HRV and 6% for resting heart rate. Its HRV ran about 8 ms low.',
    limit: 'A reason for caution about watch HRV.',
  },
  plews2014: {
    label: 'Plews et al. 2014',
    authors: 'Plews DJ, Laursen PB, Le Meur Y, Hausswirth C, Kilding AE, Buchheit M',
    title:
      'Monitoring training with heart-rate variability: how much compliance is needed for valid assessment?',
    publication: 'International Journal of Sports Physiology and Performance, 9(5), 783–790',
    doi: '10.1123/ijspp.2013-0455',
    finding:
      'For triathletes, HRV averaged over three days a week followed training about as well as a full week did, and better than one day.',
    limit: 'It counts days a week, not readings a night, so it doesn’t test Dawnline’s confidence.',
  },
  hernando2018: {
    label: 'Hernando et al. 2018',
    authors: 'Hernando D, Roca S, Sancho J, Alesanco Á, Bailón R',
    title:
      'Validation of the Apple Watch for heart rate variability measurements during relax and mental stress in healthy subjects',
    publication: 'Sensors, 18(8), 2619',
    doi: '10.3390/s18082619',
    finding:
      'In 20 volunteers, the watch timed heartbeats much as a chest strap did, and short gaps in a recording didn’t significantly change SDNN.',
    limit:
      'They were awake, and the gaps lasted seconds. It says nothing about overnight coverage.',
  },
} satisfies Record<string, Citation>;

export type CitationId = keyof typeof CITATIONS;
