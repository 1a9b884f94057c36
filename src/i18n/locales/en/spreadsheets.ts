export const spreadsheets = {
  headers: {
    municipality: 'Municipality',
    neighbourhood: 'Neighbourhood',
    date: 'Date',
    cycle: 'Cycle',
    activity: 'Activity',
    agentName: 'Agent',
    block: 'Block',
    blockSequence: 'Block seq.',
    side: 'Side',
    street: 'Street',
    number: 'Number',
    numberSequence: 'Property seq.',
    complement: 'Complement',
    propertyType: 'Property type',
    residentCount: 'Residents',
    entryTime: 'Entry time',
    visitType: 'Visit',
    pendingStatus: 'Pending',
    isInspected: 'Property inspected',
    tubeStart: 'First sample',
    tubeEnd: 'Last sample',
    tubeCount: 'Tubes',
    eliminatedTotal: 'Deposits eliminated',
    isTreated: 'Property treated',
    larvicideProduct: 'Larvicide',
    larvicideGrams: 'Larvicide (g)',
    treatedDepositCount: 'Deposits treated',
    adulticideProduct: 'Adulticide',
    adulticideLoads: 'Adulticide (loads)',
    eliminatedCount: 'Eliminated',
    positiveSampleCount: 'Positive samples',
    latitude: 'Latitude',
    longitude: 'Longitude',
    gpsAccuracyM: 'Accuracy (m)',
    epidemiologicalWeek: 'Epidemiological week',
    visitData: 'Tubito: visit',
    sampleData: 'Tubito: samples',
    propertyData: 'Tubito: property',
    workDayData: 'Tubito: work day',
    originalTexts: 'Tubito: original text',
    deletedVisits: 'Tubito: deleted visits',
  },
  fileErrors: {
    unknownHeaders:
      'This is not a backup or a spreadsheet of visits, properties or ovitrap readings: no row has their column names, such as Neighbourhood, Street and Number.',
    missingColumns: {
      VISITS: 'This spreadsheet of visits needs these columns: {{columnNames}}.',
      PROPERTIES: 'This property list needs these columns: {{columnNames}}.',
      OVITRAP_READINGS:
        'This spreadsheet of ovitrap readings needs these columns: {{columnNames}}.',
    },
    duplicateHeader:
      'Line {{lineNumber}} names the same column twice: "{{firstName}}" and "{{secondName}}". Remove or rename one of them.',
    noRows: 'This file has column names but no rows below them.',
    missingBlock: 'This property list has no Block column. Enter a block for its properties.',
    monthFirstDates:
      'The dates in this file have the month first, as "{{text}}" on line {{lineNumber}}, column {{columnName}}. Write them as day/month/year.',
    tooManyInvalidRows:
      'More than {{max, integer}} rows have errors, starting at line {{lineNumber}}, column {{columnName}}.',
    unclosedQuote:
      'A quotation mark on line {{lineNumber}} is never closed. The file may have been cut short.',
    misplacedQuote:
      'Line {{lineNumber}} has a misplaced quotation mark, so its columns cannot be told apart.',
    unreadableWorkbook:
      'This XLSX file is damaged or has a password. Save it again, or save it as "CSV UTF-8".',
    workbookTooLarge:
      'This XLSX file has too many cells to open on a phone. Save the list as "CSV UTF-8" and import that.',
    visitWorkbook: 'Visits cannot be imported from XLSX. Ask the agent for the CSV or the backup.',
    readingWorkbook:
      'Ovitrap readings cannot be imported from XLSX. Save the file as "CSV UTF-8" and import it again.',
    severalWorksheets:
      'This workbook has a property list on several tabs ({{worksheetNames}}). Put them on one tab, or save each as its own file.',
  },
  rowErrors: {
    required: 'This cell is empty.',
    notNumber: '"{{text}}" is not a number.',
    negativeNumber: '"{{text}}" cannot be negative.',
    ambiguousNumber:
      '"{{text}}" could have a decimal mark or a thousands separator. Write it without the separator, and with at most 2 decimals.',
    notDate: '"{{text}}" is not a date. Write it as day/month/year.',
    yearOutOfRange: '"{{text}}" is not between the years {{min}} and {{max}}.',
    notTime: '"{{text}}" is not a time. Write it as 09:05.',
    unknownCode: '"{{text}}" is not one of {{codes}}.',
    convertedText:
      'The spreadsheet program turned this value into "{{text}}". Format the column as text and type it again.',
    twoHouseNumbers:
      'The street cell has house number {{embeddedNumber}}, but this cell has "{{text}}". Put the house number in this column.',
    missingCoordinate: 'A location needs both a latitude and a longitude.',
    eliminatedWithoutCategory:
      'This total does not say which deposits were eliminated. Fill in the columns Eliminated A1 to Eliminated E.',
    eliminatedTotalMismatch: 'The eliminated deposits of each category add up to {{expected}}.',
    missingTubeStart: 'This row has samples, so it needs the number of the first one.',
    tubeCountMismatch: 'From the first sample to the last, the number of tubes is {{expected}}.',
    tooManyTubes: 'A row can have at most {{max}} tubes.',
    positivesAboveSamples: 'There are more positive samples than samples.',
    editedSamples:
      'Samples cannot be changed in an exported file. Undo the change, and make it in Tubito.',
    eggsWithoutPaddle: 'A lost ovitrap or a closed house cannot have eggs.',
    extraCells:
      'This row has more cells than there are columns. Put quotation marks around any value that contains the separator.',
    damagedMergeData:
      'This cell was changed after the export, or comes from a newer version of Tubito. Export the file again.',
    truncated: 'The file ends here, in the middle of a row. It may have been cut short.',
  },
  conflicts: {
    visit: 'Line {{lineNumber}} has the same visit with another value here.',
    property: 'Line {{lineNumber}} has the same property with another value here.',
    workDay: 'Line {{lineNumber}} has the same work day with another value here.',
    reading: 'Line {{lineNumber}} has the same ovitrap and date with another value here.',
  },
};
