import {renderDashboard, selectFilter, shareExport} from '../../test/dashboardScreen';

it('exports only the filtered neighbourhood’s visits, separated by semicolons', async () => {
  const {services} = await renderDashboard([
    {property: {neighbourhood: 'Centro'}},
    {property: {neighbourhood: 'Bela Vista'}},
    {property: {neighbourhood: 'Centro'}},
  ]);
  await selectFilter('Neighbourhood', 'Centro');

  const {text} = await shareExport(services, 'Export CSV');

  expect(text.split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffMunicipality;Neighbourhood;Date;/),
    expect.stringMatching(/^Vila Serena;Centro;09\/03\/2027;/),
    expect.stringMatching(/^Vila Serena;Centro;09\/03\/2027;/),
    '',
  ]);
});
