import { type RouteProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { getReadyMadeId, isSymmetric } from '@/alarms/rules';
import { unitFactor } from '@/channels/units';
import Button, { RowButton } from '@/components/Button';
import ChannelValue from '@/components/ChannelValue';
import LabelledInput from '@/components/Field/LabelledInput';
import { Row } from '@/components/Layout';
import { ScrollScreen } from '@/components/Screen';
import Segmented from '@/components/Segmented';
import { Caption, Prose } from '@/components/Typography';
import useDiscardPrompt from '@/components/useDiscardPrompt';
import useUndo from '@/components/useUndo';
import { t } from '@/localisation';
import { useAppDispatch, useAppSelector } from '@/store';
import { removeAlarmRule, saveAlarmRule } from '@/store/alarms';
import { selectAlarmRule } from '@/store/alarms/selectors';
import { selectUnits } from '@/store/settings/selectors';
import type { Routes } from '../../../types';
import Footer from '../../components/Footer';
import { formatRuleForm, parseRuleForm, type RuleField } from './ruleForm';
import useAlarmWords from './useAlarmWords';
import useSaveRule from './useSaveRule';

export default function AlarmEditor({ route }: { route: RouteProp<Routes, 'AlarmEditor'> }): ReactElement {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const saveRule = useSaveRule();
    const offerUndo = useUndo();
    const units = useAppSelector(selectUnits);
    const [rule, setRule] = useState(route.params.rule);
    const isNew = useAppSelector((state) => !selectAlarmRule(state, rule.id));
    const words = useAlarmWords(rule);
    const { channel } = words;
    const unit = { label: words.getUnit(), factor: channel ? unitFactor(channel, units) : 1 };
    const isCustom = !getReadyMadeId(rule);

    const [texts, setTexts] = useState({ ...formatRuleForm(rule, unit), ...(isNew && { limit: '' }) });
    const [stage, setStage] = useState<'unchanged' | 'edited' | 'rejected' | 'finished'>('unchanged');
    const result = parseRuleForm(rule, texts, unit);
    useDiscardPrompt(stage === 'edited' || stage === 'rejected');

    useEffect(() => {
        if (stage === 'finished') navigation.goBack();
    }, [stage, navigation]);

    const handleSave = (): void => {
        const north = isCustom && channel?.kind === 'bearing' ? rule.north ?? units.north : undefined;
        if ('rule' in result) saveRule({ ...result.rule, north, isArmed: true });
        setStage('rule' in result ? 'finished' : 'rejected');
    };

    const handleDelete = (): void => {
        dispatch(removeAlarmRule(rule.id));
        offerUndo(t('alarm-deleted'), saveAlarmRule(route.params.rule));
        setStage('finished');
    };

    const renderField = (field: RuleField, label: string, hint?: string): ReactElement => (
        <LabelledInput
            label={label}
            hint={hint}
            keyboardType="numeric"
            value={texts[field]}
            error={stage === 'rejected' && 'errors' in result ? result.errors[field] ?? null : null}
            onChangeText={(text) => {
                setTexts({ ...texts, [field]: text });
                if (stage === 'unchanged') setStage('edited');
            }}
        />
    );

    const unitSuffix = unit.label && ` (${unit.label})`;
    const directionPrefix = channel?.kind === 'bearing' ? 'direction-bearing' : 'direction';
    return (
        <ScrollScreen
            title={t('alarm-title', { name: words.name })}
            keyboardShouldPersistTaps="handled"
            footer={<Footer><RowButton variant="filled" title={t('alarm-save')} onPress={handleSave} /></Footer>}
        >
            {channel && (
                <Row>
                    <Prose>{t('alarm-now', { channel: channel.label })}</Prose>
                    <ChannelValue channel={channel} />
                </Row>
            )}
            {isCustom && (
                <Segmented<'low' | 'high'>
                    label={t('alarm-direction')}
                    choices={['low', 'high']}
                    value={rule.kind === 'low' ? 'low' : 'high'}
                    describe={(kind) => t(`${directionPrefix}-${kind}`)}
                    onChange={(kind) => setRule({ ...rule, kind })}
                />
            )}
            {renderField('limit', t('alarm-limit') + unitSuffix, t(`alarm-hint-${rule.kind}`))}
            {channel && isSymmetric(channel) && <Caption>{t('alarm-symmetric')}</Caption>}
            {channel && renderField('holdSec', t('alarm-hold'), t('alarm-hold-hint'))}
            {channel && renderField('margin', t('alarm-margin') + unitSuffix, t('alarm-margin-hint'))}
            {isCustom && !isNew && <Button tone="red" title={t('alarm-delete')} onPress={handleDelete} />}
        </ScrollScreen>
    );
}
