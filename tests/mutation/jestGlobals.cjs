// What core's tests use of Jest, beyond the globals that Mocha shares with it.
const {expect} = require('expect');
const {bind} = require('jest-each');

const test = (name, run) => globalThis.it(name, run);

Object.assign(globalThis, {expect, test: Object.assign(test, {each: bind(test)})});
