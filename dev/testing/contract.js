import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';
import { matchRoute } from './apiServer';

const ajv = addFormats(new Ajv({ strict: false, logger: false })).addSchema(openApi, 'openapi');

const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    pattern: `${method.toUpperCase()} ${path}`,
    pointer: `openapi#/paths/${encodeURIComponent(path.replaceAll('/', '~1'))}/${method}`,
  })),
);

export const ERROR_CODES = openApi.components.schemas.ErrorCode.enum;

function getSchemaErrors(pointer, value) {
  const validate = ajv.getSchema(`${pointer}/content/application~1json/schema`);
  return validate(value) ? [] : [ajv.errorsText(validate.errors)];
}

function getRequestErrors({ parameters = [], pointer, requestBody }, { body, query }) {
  const queryErrors = Object.keys(query)
    .filter((name) => !parameters.some((parameter) => parameter.name === name))
    .map((name) => `unknown query parameter "${name}"`);
  const hasJsonBody = requestBody?.content['application/json'];
  return [...queryErrors, ...(hasJsonBody ? getSchemaErrors(`${pointer}/requestBody`, body) : [])];
}

function getReplyErrors({ pointer, responses }, { body, status }) {
  const key = status >= 400 ? 'default' : status;
  if (!responses[key]) return [`undocumented status ${status}`];
  return responses[key].content ? getSchemaErrors(`${pointer}/responses/${key}`, body) : [];
}

/** Lists how a request of the app, or the fixture that answered it, departs from openapi.json. */
export function getContractViolations({ request, reply }) {
  const operation = OPERATIONS.find(({ pattern }) => matchRoute(pattern, request));
  const errors = operation
    ? [...getRequestErrors(operation, request), ...getReplyErrors(operation, reply)]
    : ['undocumented route'];
  return errors.map((error) => `${request.method} ${request.path}: ${error}`);
}
