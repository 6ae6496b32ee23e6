/** Whether a reply from `address` is the target's. Any host answers for its broadcast address. */
export default function isFromTarget(address: string, target: string): boolean {
    const network = `.${target}`.replace(/(\.255)+$/, '');
    return `.${address}.`.startsWith(`${network}.`);
}
