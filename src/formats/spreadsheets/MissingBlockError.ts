import {UserFacingError} from '../../shared/utils/errors';

/** The caller asks the user for a block, and reads the file again with it as `defaultBlock`. */
export class MissingBlockError extends UserFacingError {
  constructor() {
    super('The property list has no block column and defaultBlock is not set', {
      key: 'spreadsheets.fileErrors.missingBlock',
    });
  }
}
