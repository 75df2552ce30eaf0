import {config} from 'zod/v4/core';

// The server's content security policy forbids the code that zod would compile.
config({jitless: true});
