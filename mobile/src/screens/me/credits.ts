const ODBL = 'ODbL 1.0';
const CC_BY = 'CC BY 4.0';
const CC_BY_SA = 'CC BY-SA 4.0';
const CC0 = 'CC0 1.0';

export interface Credit {
  name: string;
  /** Null where the publisher's own terms apply. */
  licence: string | null;
  url: string;
}

export const CREDIT_GROUPS = ['places', 'transit', 'travel', 'design'] as const;

export const CREDITS: Record<(typeof CREDIT_GROUPS)[number], Credit[]> = {
  places: [
    {
      name: '© OpenStreetMap contributors',
      licence: ODBL,
      url: 'https://www.openstreetmap.org/copyright',
    },
    { name: 'Wikidata', licence: CC0, url: 'https://www.wikidata.org' },
    { name: 'Wikipedia', licence: CC_BY_SA, url: 'https://www.wikipedia.org' },
    { name: 'Wikivoyage', licence: 'CC BY-SA 3.0, 4.0', url: 'https://www.wikivoyage.org' },
    { name: 'GeoNames', licence: CC_BY, url: 'https://www.geonames.org' },
    { name: 'Natural Earth', licence: 'Public domain', url: 'https://www.naturalearthdata.com' },
  ],
  transit: [
    {
      name: 'Kujala, Weckström, Darst et al. (ACTV, Bordeaux Métropole, HSL, Île-de-France Mobilités, Keolis Rennes, Nantes Métropole, Roma Servizi per la Mobilità, Tisséo, Transport for Ireland, VBB)',
      licence: 'CC0, CC BY, ODbL',
      url: 'https://doi.org/10.1038/sdata.2018.89',
    },
    {
      name: 'db-hafas-stations',
      licence: `${CC_BY}, ${ODBL}`,
      url: 'https://github.com/derhuerst/db-hafas-stations',
    },
    { name: 'Trainline', licence: ODBL, url: 'https://github.com/trainline-eu/stations' },
    { name: 'Citylines.co', licence: ODBL, url: 'https://www.citylines.co' },
    {
      name: 'UK Department for Transport',
      licence: 'Open Government Licence v3.0',
      url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
    },
    {
      name: 'Powered by TfL Open Data. Contains OS data © Crown copyright and database rights 2016, and Geomni UK Map data © and database rights 2019',
      licence: null,
      url: 'https://tfl.gov.uk',
    },
    { name: 'Verkehrsverbund Berlin-Brandenburg', licence: CC_BY, url: 'https://www.vbb.de' },
    { name: 'Wiener Linien', licence: CC_BY, url: 'https://www.data.gv.at' },
    {
      name: 'Powered by CRTM, Consorcio Regional de Transportes de Madrid',
      licence: null,
      url: 'https://www.crtm.es',
    },
    { name: 'Transports Metropolitans de Barcelona', licence: null, url: 'https://www.tmb.cat' },
    { name: 'Metro do Porto', licence: CC0, url: 'https://www.metrodoporto.pt' },
  ],
  travel: [
    { name: 'SNCF Voyageurs', licence: ODBL, url: 'https://ressources.data.sncf.com' },
    { name: 'gtfs.de, DELFI e.V.', licence: CC_BY, url: 'https://gtfs.de' },
    { name: 'Flix', licence: ODBL, url: 'https://www.flixbus.com' },
    { name: 'Eurostar', licence: 'Licence Ouverte 2.0', url: 'https://www.eurostar.com' },
    {
      name: 'Back-on-Track',
      licence: 'GPL-3.0',
      url: 'https://github.com/Back-on-Track-eu/night-train-data',
    },
    {
      name: 'Virtual Radar Server',
      licence: CC0,
      url: 'https://github.com/vradarserver/standing-data',
    },
    { name: 'European Central Bank', licence: null, url: 'https://www.ecb.europa.eu' },
    { name: 'Interrail', licence: null, url: 'https://www.interrail.com' },
    { name: 'swiss-pass.ch', licence: null, url: 'https://www.swiss-pass.ch' },
    {
      name: 'date-holidays',
      licence: CC_BY_SA,
      url: 'https://github.com/commenthol/date-holidays',
    },
  ],
  design: [
    {
      name: 'Pretendard',
      licence: 'SIL Open Font License 1.1',
      url: 'https://github.com/orioncactus/pretendard',
    },
    { name: 'Ionicons', licence: 'MIT', url: 'https://ionic.io/ionicons' },
  ],
};
