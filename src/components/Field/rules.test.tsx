import { endpointRule } from './rules';

test.each([
    ['127.0.0.1', { address: '127.0.0.1' }],
    [' 127.000.000.001 : 1456 ', { address: '127.0.0.1', port: 1456 }],
    ['TCP://127.0.0.1:1456/', { address: '127.0.0.1', port: 1456 }],
    ['127,0,0,1 1456', { address: '127.0.0.1', port: 1456 }],
])('the endpoint %j is read as %j', (text, value) => {
    expect(endpointRule.parse(text)).toEqual({ value });
});

test.each([
    ['127.0.0.1:70000', /port runs from 1 to 65535/],
    ['gateway.local:1456', /four numbers/],
])('the endpoint %j is refused with its cause', (text, expectedError) => {
    expect(endpointRule.parse(text).error).toMatch(expectedError);
});
