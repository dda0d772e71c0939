import express, { type RequestHandler } from 'express';

import { HttpError } from './http-error.js';

/** Parses a JSON body. Its errors, unlike those of `express.json`, never quote the body. */
export function createJsonBodyParser(maxBytes: number): RequestHandler {
  const parseJson = express.json({ limit: maxBytes });

  return (request, response, next) => {
    if (request.is('application/json') === false) {
      throw new HttpError(415, 'must be application/json', 'Content-Type');
    }
    parseJson(request, response, (error?: { status: number }) => {
      if (error === undefined) next();
      else if (error.status === 413) next(new HttpError(413, `exceeds ${maxBytes} bytes`, 'body'));
      else next(new HttpError(error.status, 'must be a JSON object in UTF-8', 'body'));
    });
  };
}
